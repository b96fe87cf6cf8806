export const idCard = `
  <rect width="960" height="640" fill="#6B5747"/>
  <rect x="130" y="100" width="700" height="440" rx="30" fill="#FAFAF6"/>
  <path d="M130 190v-60a30 30 0 0 1 30-30h640a30 30 0 0 1 30 30v60z" fill="#42627D"/>
  <rect x="175" y="235" width="190" height="240" rx="14" fill="#DDE4EA"/>
  <g fill="#8494A2">
    <circle cx="270" cy="330" r="48"/>
    <path d="M190 475a80 82 0 0 1 160 0z"/>
  </g>
  <path d="M420 260h290M420 325h200M420 390h340M420 455h150" stroke="#B4C0CB" stroke-width="24" stroke-linecap="round"/>`;

export const parcel = `
  <rect width="960" height="640" fill="#EADFCF"/>
  <rect x="520" width="380" height="430" fill="#2F5D62"/>
  <rect x="570" y="-20" width="280" height="380" fill="none" stroke="#264C50" stroke-width="14"/>
  <rect y="430" width="960" height="210" fill="#B5ADA3"/>
  <ellipse cx="470" cy="520" rx="270" ry="48" opacity=".18"/>
  <path d="M260 270l210 60v230l-210-75z" fill="#C8955A"/>
  <path d="M470 330l210-60v215l-210 75z" fill="#AB7943"/>
  <path d="M260 270l210-52 210 52-210 60z" fill="#E0B47C"/>
  <path d="M345 249l42-10 210 55v74l-42 13v-75z" fill="#F4E3C3"/>
  <path d="M295 355l120 37v80l-120-41z" fill="#FFF"/>
  <path d="M312 384l86 27M312 408l56 18" stroke="#5B6873" stroke-width="8"/>`;
