const WIDTH = 1200;
const HEIGHT = 1600;

const SCENES = {
  stove: `
    <rect width="300" height="400" fill="#26282c"/>
    <g fill="none" stroke="#595c60" stroke-width="9">
      <ellipse cx="78" cy="88" rx="56" ry="40"/><ellipse cx="224" cy="88" rx="48" ry="35"/>
    </g>
    <rect y="172" width="300" height="148" fill="#cfd3d6"/>
    <rect y="320" width="300" height="80" fill="#3a3d42"/>
    ${[55, 150, 245]
      .map(
        (x) => `<circle cx="${x}" cy="248" r="33" fill="#2b2d31"/>
                <rect x="${x - 3.5}" y="219" width="7" height="27" fill="#fff"/>`,
      )
      .join('')}`,
  door: `
    <rect width="300" height="400" fill="#9a6a43"/>
    <rect x="246" width="54" height="400" fill="#e8e1d5"/>
    <rect x="156" y="110" width="58" height="190" rx="16" fill="#d6c592"/>
    <rect x="66" y="152" width="132" height="28" rx="14" fill="#f0e3b8"/>
    <circle cx="185" cy="250" r="14" fill="#4a3f28"/>`,
};

/** Resolves to the data URI of a JPEG drawing that stands in for a photo: 'stove' or 'door'. */
export async function drawScene(sceneName) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400">${SCENES[sceneName]}</svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  canvas.getContext('2d').drawImage(image, 0, 0, WIDTH, HEIGHT);
  return canvas.toDataURL('image/jpeg');
}
