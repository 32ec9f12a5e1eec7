/** Puts a finger on a chart's box. `moveTo` takes a share of its width. */
export async function touchChart(page, { x, y, width, height }, share) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, ...shares) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: shares.map((at) => ({ x: x + width * at, y: y + height / 2 })),
    });
  await send('touchStart', share);
  return { moveTo: (at) => send('touchMove', at), lift: () => send('touchEnd') };
}
