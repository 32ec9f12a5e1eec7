import { readdir } from 'node:fs/promises';

/** Lets each file of `folder` add its commands to `parent`. They load their work only when run. */
export async function registerAll(parent, folder) {
  const base = new URL(`${folder}/`, import.meta.url);
  const names = (await readdir(base)).filter((name) => /^[a-z-]+\.js$/.test(name)).sort();
  const modules = await Promise.all(names.map((name) => import(new URL(name, base))));
  for (const { register } of modules) register(parent);
}
