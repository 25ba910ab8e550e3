import sharp from 'sharp';

const ACCENT_COLORS = ['#2f7d5b', '#b5452f', '#2d5d9f', '#c98a1b', '#6b4a8a'];

export type PhotoSubject = 'storefront' | 'cabinet';

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawStorefront(color: string): string {
  const stripes = repeatShape(
    10,
    (index) =>
      `<path d="M${80 + index * 64} 190h64v50a32 26 0 0 1-64 0z" fill="${index % 2 ? '#f7f3ea' : color}"/>`,
  );
  return `<rect width="800" height="600" fill="#d9cfc1"/>
    <rect y="520" width="800" height="80" fill="#8d8f93"/>
    <rect x="100" y="80" width="600" height="440" fill="#3b3733"/>
    <circle cx="290" cy="135" r="28" fill="${color}"/>
    <rect x="335" y="121" width="200" height="28" rx="8" fill="#f7f3ea"/>
    <rect x="125" y="240" width="360" height="230" fill="#f3dfb2"/>
    <rect x="165" y="400" width="280" height="70" fill="#a9794b"/>
    <rect x="515" y="240" width="160" height="280" fill="#b9d3dc"/>
    <rect x="530" y="360" width="8" height="70" fill="#3b3733"/>${stripes}`;
}

function drawCabinet(color: string): string {
  const units = repeatShape(
    5,
    (index) => `<g transform="translate(260 ${110 + index * 80})">
      <rect width="280" height="60" rx="4" fill="#59616b"/>
      <circle cx="250" cy="30" r="7" fill="#5fe08a"/>
      <path d="M24 30h180" stroke="#1d2126" stroke-width="18" stroke-dasharray="16 7"/></g>`,
  );
  return `<rect width="800" height="600" fill="#e6e4df"/>
    <rect y="540" width="800" height="60" fill="#b0a898"/>
    <path d="M400 80V40H0M570 300h130V0" fill="none" stroke="${color}" stroke-width="12"/>
    <rect x="230" y="80" width="340" height="470" rx="10" fill="#272c33"/>${units}`;
}

/** Returns a JPEG drawing of `subject`. `storeName` selects its accent color. */
export function drawPhoto(subject: PhotoSubject, storeName: string): Promise<Buffer> {
  const color = String(ACCENT_COLORS[storeName.charCodeAt(0) % ACCENT_COLORS.length]);
  const shapes = subject === 'storefront' ? drawStorefront(color) : drawCabinet(color);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
