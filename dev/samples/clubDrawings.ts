function createLogo(shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="-6 -6 60 60">
    <rect x="-6" y="-6" width="60" height="60" fill="#000"/>${shapes}</svg>`;
}

const SHIELD = 'M24 2 43 7v17c0 11-8 18-19 22C13 42 5 35 5 24V7z';

export const CLUB_LOGOS = {
  martiburnu: createLogo(`
    <path d="${SHIELD}" fill="#f2f2f2"/>
    <path d="M24 4.6 40.5 9v15c0 9.5-6.8 15.6-16.5 19.3C14.3 39.6 7.5 33.5 7.5 24V9z" fill="#111"/>
    <clipPath id="shield"><path d="${SHIELD}"/></clipPath>
    <path d="M11.5 17q7-5 12.5 2 5.5-7 12.5-2-7.5-1-12.5 6.5Q19 16 11.5 17" fill="#f2f2f2"/>
    <path clip-path="url(#shield)" d="M4 30q4-3 8 0t8 0 8 0 8 0 8 0M4 35.5q4-3 8 0t8 0 8 0 8 0 8 0"
      fill="none" stroke="#f2f2f2" stroke-width="2"/>`),
  camliyaka: createLogo(`
    <circle cx="24" cy="24" r="30" fill="#f2f2f2"/>
    <circle cx="24" cy="24" r="23" fill="none" stroke="#111" stroke-width="1.5"/>
    <path d="m24 10 7 10h-3.5l6.5 10h-8.2v6h-3.6v-6H14l6.5-10H17z" fill="#111"/>`),
  tasburc: createLogo(`
    <path d="M7 4h34v26L24 45 7 30z" fill="#222" stroke="#ccc" stroke-width="2" stroke-linejoin="round"/>
    <path d="M15 12h4v3h3v-3h4v3h3v-3h4v8l-2 2v10h-4.5v-4a2.5 2.5 0 0 0-5 0v4H17V22l-2-2z" fill="#ccc"/>`),
};

export function drawCertificate(clubName: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="840" height="594" font-family="serif" text-anchor="middle">
    <rect width="840" height="594" fill="#fbf8ef"/>
    <rect x="28" y="28" width="784" height="538" fill="none" stroke="#7a6a3a" stroke-width="4"/>
    <text x="420" y="170" font-size="38">Spor Kulübü Tescil Belgesi</text>
    <text x="420" y="310" font-size="54" font-weight="bold">${clubName}</text>
    <text x="420" y="480" font-size="22" fill="#555">Örnek belgedir, resmî geçerliliği yoktur.</text>
  </svg>`;
}
