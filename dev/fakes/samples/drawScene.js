const WIDTH = 900;
const HEIGHT = 1200;

const repeat = (count, draw) =>
  Array.from({length: count}, (_, index) => draw(index)).join('');

const formatHsl = (hue, saturation, lightness) =>
  `hsl(${hue % 360},${saturation}%,${lightness}%)`;

const drawRect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const drawCircle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const drawPath = (data, fill) => `<path d="${data}" fill="${fill}"/>`;

const drawCloud = (x, y) =>
  `<g opacity=".85">${drawRect(x, y, 190, 50, '#fff', 25)}${drawCircle(x + 70, y + 4, 38, '#fff')}${drawCircle(x + 122, y + 12, 28, '#fff')}</g>`;

const drawTree = (x, y) =>
  drawRect(x - 11, y - 170, 22, 170, '#6b4a33') +
  drawCircle(x - 45, y - 190, 62, '#3f7d4e') +
  drawCircle(x + 48, y - 196, 58, '#356f45') +
  drawCircle(x, y - 255, 72, '#4f9259');

const drawWindow = (x, y, frameColor) =>
  drawRect(x - 8, y - 8, 126, 136, frameColor, 6) +
  drawRect(x, y, 110, 120, '#cfe8f5') +
  drawPath(`M${x} ${y + 120}l110-120v120z`, '#b4d7ea') +
  drawRect(x + 52, y, 6, 120, frameColor) +
  drawRect(x - 16, y + 126, 142, 12, '#f7f1e6', 3);

const drawSack = (x, y, fill) =>
  drawRect(x, y, 84, 96, '#c9a36a', 24) +
  `<ellipse cx="${x + 42}" cy="${y + 14}" rx="36" ry="15" fill="${fill}"/>`;

const drawOutdoors = (hue, groundColor) =>
  drawRect(0, 0, WIDTH, HEIGHT, 'url(#sky)') +
  drawCloud(50 + (hue % 120), 190) +
  drawCloud(600 - (hue % 90), 110) +
  drawPath('M0 700q180-150 380-50t520-60v320H0z', '#a9c9b4') +
  drawRect(0, 860, WIDTH, 340, groundColor);

const drawShop = hue =>
  drawOutdoors(hue, '#c8bba6') +
  drawRect(0, 1010, WIDTH, 190, '#6c7178') +
  repeat(5, index => drawRect(30 + index * 190, 1100, 100, 12, '#e9e4d6')) +
  drawTree(70, 880) +
  drawRect(150, 340, 620, 550, '#f3e3c6') +
  drawRect(130, 318, 660, 34, formatHsl(hue, 30, 34), 4) +
  drawRect(230, 385, 460, 86, formatHsl(hue, 48, 32), 10) +
  drawRect(290, 408, 340, 18, '#fff4dc', 9) +
  drawRect(360, 438, 200, 10, '#f2c879', 5) +
  drawRect(190, 560, 540, 330, '#4a382c') +
  repeat(3, row =>
    repeat(9, column =>
      drawRect(
        208 + column * 57,
        622 + row * 62,
        44,
        46,
        formatHsl(hue + column * 41 + row * 77, 55, 62),
        5,
      ),
    ),
  ) +
  drawRect(190, 800, 540, 90, '#9a6b43') +
  repeat(9, index =>
    drawPath(
      `M${136 + index * 72} 500h72v72a36 30 0 0 1-72 0z`,
      index % 2 ? '#fffaf0' : formatHsl(hue, 58, 48),
    ),
  ) +
  ['#e7b53c', '#b9482f', '#f4efe2']
    .map((fill, index) => drawSack(420 + index * 98, 840, fill))
    .join('');

const drawHouse = hue =>
  drawOutdoors(hue, '#8fb573') +
  drawTree(820, 880) +
  drawRect(170, 520, 560, 370, formatHsl(hue, 42, 80)) +
  drawRect(170, 520, 560, 40, formatHsl(hue, 30, 66)) +
  drawPath('M110 530l150-190h380l150 190z', '#b9553a') +
  repeat(4, row =>
    drawRect(232 - row * 30, 376 + row * 38, 436 + row * 60, 5, '#9c412b'),
  ) +
  drawRect(170, 845, 560, 45, '#8d7b6a') +
  drawWindow(220, 630, '#5b4332') +
  drawWindow(570, 630, '#5b4332') +
  drawRect(386, 620, 128, 250, formatHsl(hue, 45, 28), 6) +
  drawCircle(492, 755, 7, '#f2c879') +
  drawRect(360, 870, 180, 26, '#e4dccd') +
  drawPath('M375 896h150l130 304H245z', '#d9ccb4') +
  repeat(
    4,
    index =>
      drawCircle(190 + index * 46, 890, 36, '#4f9259') +
      drawCircle(184 + index * 46, 874, 7, '#f6d35b'),
  );

const drawStockRoom = hue =>
  drawRect(0, 0, WIDTH, HEIGHT, formatHsl(hue, 22, 86)) +
  drawRect(0, 960, WIDTH, 240, '#a8977f') +
  drawRect(447, 0, 6, 120, '#3b3b3b') +
  drawCircle(450, 172, 22, '#ffe9a8') +
  drawPath('M380 170a70 60 0 0 1 140 0z', '#2f4858') +
  drawRect(100, 250, 700, 730, '#5d4433', 6) +
  repeat(
    4,
    row =>
      drawRect(118, 268 + row * 175, 664, 157, '#3d2c21') +
      repeat(5, column =>
        repeat(3 + ((row + column + hue) % 2), layer =>
          drawRect(
            130 + column * 130,
            392 + row * 175 - layer * 34,
            120,
            32,
            formatHsl(hue + column * 53 + row * 89, 52, 48 + layer * 7),
            12,
          ),
        ),
      ),
  ) +
  repeat(
    2,
    index =>
      drawRect(70 + index * 190, 930 + index * 30, 175, 140, '#d1a56b', 4) +
      drawRect(142 + index * 190, 930 + index * 30, 30, 60, '#f0dcb4'),
  );

const drawFarmland = hue =>
  drawOutdoors(hue, '#7d5d3f') +
  drawRect(0, 700, WIDTH, 170, '#9cc069') +
  drawTree(150, 760) +
  drawRect(400, 560, 340, 200, '#efe2c8') +
  drawPath('M365 570l70-110h270l70 110z', formatHsl(hue, 36, 40)) +
  drawRect(520, 625, 100, 135, '#5b4332') +
  repeat(9, index =>
    drawPath(
      `M${40 + index * 100} 860h30L${-230 + index * 185} 1200h-95z`,
      '#5f9c4b',
    ),
  ) +
  repeat(10, index => drawRect(20 + index * 95, 770, 14, 100, '#f7f1e6', 4)) +
  repeat(2, index => drawRect(0, 792 + index * 36, WIDTH, 8, '#f7f1e6'));

const SCENES = [drawShop, drawStockRoom, drawHouse, drawFarmland];

export const SCENE_COUNT = SCENES.length;

/** Returns an SVG of a shop, stock room, house or field. The colors vary with `sceneIndex`. */
export const drawScene = sceneIndex => {
  const hue = (8 + sceneIndex * 47) % 360;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">` +
    '<linearGradient id="sky" x2="0" y2=".7"><stop stop-color="#7fbdea"/><stop offset="1" stop-color="#fdf0da"/></linearGradient>' +
    SCENES[sceneIndex % SCENE_COUNT](hue) +
    '</svg>'
  );
};
