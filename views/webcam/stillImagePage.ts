export const FRAME_MESSAGE = 'frame';

/** Quotes `text` for use inside a script element. */
const toScriptLiteral = (text: string): string =>
  JSON.stringify(text).replace(/</g, '\\u003c');

/**
 * Returns a page that shows the image at `url` and reloads it every `refreshSec`.
 * A new frame replaces the old one only once it has loaded. The page posts
 * `FRAME_MESSAGE` for each frame, and "error" when one fails.
 */
export const createStillImagePage = (
  url: string,
  refreshSec: number,
): string => `<!doctype html>
<html lang="en">
<head>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Webcam</title>
<style>
body { margin: 0; background: black }
img { display: block; width: 100vw; height: 100vh; object-fit: contain }
</style>
</head>
<body>
<script>
const url = new URL(${toScriptLiteral(url)});
const loadFrame = () => {
  const image = new Image();
  image.alt = '';
  image.onload = () => {
    document.querySelector('img')?.remove();
    document.body.append(image);
    window.ReactNativeWebView.postMessage('${FRAME_MESSAGE}');
    setTimeout(loadFrame, ${refreshSec * 1000});
  };
  image.onerror = () => window.ReactNativeWebView.postMessage('error');
  image.src = url;
  // A new address makes the next load bypass every cache.
  url.searchParams.set('_', Date.now());
};
loadFrame();
</script>
</body>
</html>`;
