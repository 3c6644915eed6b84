// Draws a check-in photo: a sales booth in front of a row of towers.

import { range } from 'es-toolkit/math';
import sharp from 'sharp';

const TOWER_COLORS = ['#8FA3B5', '#B7AFA3', '#6F8497', '#C9BBA5', '#9AA7A0'];
const CANOPY_COLORS = ['#E8743A', '#2B5F80', '#A03848', '#46653A'];

function drawTower(left, random) {
  const top = random.nextInteger(120, 460);
  const windows = range(top + 30, 820, 52).flatMap((y) =>
    [20, 70, 120].map((x) => `<rect x="${left + x}" y="${y}" width="32" height="28"/>`),
  );
  return `
    <rect x="${left}" y="${top}" width="172" height="${900 - top}" fill="${random.pickItem(TOWER_COLORS)}"/>
    <g fill="#F2F7FA" opacity="0.55">${windows.join('')}</g>`;
}

function drawPhotoSvg(random) {
  const canopyColor = random.pickItem(CANOPY_COLORS);
  const towers = range(-40, 900, 190).map((left) => drawTower(left, random));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#8DBFE3"/><stop offset="0.7" stop-color="#F3EBDD"/>
    </linearGradient>
    <rect width="900" height="1200" fill="url(#sky)"/>
    ${towers.join('')}
    <rect y="880" width="900" height="320" fill="#CFC7BA"/>
    <rect x="72" y="760" width="20" height="200" fill="#6B5541"/>
    <circle cx="82" cy="720" r="105" fill="#6E9160"/>
    <ellipse cx="500" cy="1085" rx="320" ry="34" opacity="0.14"/>
    <path d="M250 700v380M750 700v380" stroke="#F7F4EE" stroke-width="12"/>
    <path d="M210 690l290-140 290 140v50H210z" fill="${canopyColor}"/>
    <circle cx="430" cy="815" r="32" fill="#E9BE9B"/>
    <rect x="385" y="850" width="90" height="130" rx="36" fill="#2A3040"/>
    <rect x="300" y="940" width="400" height="140" rx="6" fill="#FCFAF5"/>
    <path d="M400 1025q50-50 100-15t100-15" fill="none" stroke="${canopyColor}" stroke-width="14"/>
  </svg>`;
}

/** Returns the JPEG buffers `{ data, thumbnail }`. */
export async function createCheckInPhoto(random) {
  const data = await sharp(Buffer.from(drawPhotoSvg(random)))
    .jpeg({ quality: 75 })
    .toBuffer();
  const thumbnail = await sharp(data).resize(160).jpeg({ quality: 60 }).toBuffer();
  return { data, thumbnail };
}
