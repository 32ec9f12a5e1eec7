import { getDocumentAsync } from 'expo-document-picker';

export async function shareText({ name, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export async function pickTextFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0].file ?? null;
}
