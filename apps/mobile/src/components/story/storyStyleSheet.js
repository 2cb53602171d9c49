import { palettes } from '../../styles/colors';

const colors = palettes.light;

/** A5, in points. */
export const STORY_PAGE = { width: 420, height: 595, margin: 50 };

// The print view cannot load the app's fonts, so these are the book faces of iOS and Android.
const SERIF = `'Iowan Old Style', 'Noto Serif', Georgia, serif`;
const SANS = `-apple-system, Roboto, sans-serif`;

export const STORY_STYLE_SHEET = `
  @page {
    size: ${STORY_PAGE.width}pt ${STORY_PAGE.height}pt;
    margin: ${STORY_PAGE.margin}pt;
    @bottom-center { content: counter(page); font: 8pt ${SERIF}; color: ${colors.textMuted}; }
  }
  @page :first { @bottom-center { content: none; } }

  * { margin: 0; }
  html { -webkit-text-size-adjust: none; }
  body {
    font: 10.5pt/1.55 ${SERIF};
    color: ${colors.text};
    overflow-wrap: anywhere;
    orphans: 2;
    widows: 2;
  }
  h1 { margin: 12pt 0; font-size: 22pt; line-height: 1.2; }
  h2 { margin-bottom: 16pt; font-size: 17pt; text-align: center; }
  h3 { margin-bottom: 5pt; font-size: 12pt; line-height: 1.35; }
  dt { break-after: avoid; }
  dd { margin: 1pt 0 11pt; }
  section + section { break-before: page; }

  .writing { white-space: pre-wrap; unicode-bidi: plaintext; }
  .label {
    font: 600 7pt/1.5 ${SANS};
    letter-spacing: 0.1em;
    text-transform: uppercase;
    color: ${colors.accentText};
  }
  .caption { font: 7.5pt/1.4 ${SANS}; color: ${colors.textMuted}; }

  .cover { padding-top: 64pt; text-align: center; }
  .cover svg { width: 52pt; height: 52pt; margin-bottom: 18pt; }
  .stats {
    display: flex;
    justify-content: space-around;
    margin-top: 32pt;
    padding-top: 14pt;
    border-top: 1pt solid ${colors.accent};
    break-inside: avoid;
  }
  .stats b { font-size: 14pt; }

  article { margin-bottom: 22pt; break-inside: avoid; }
  article header {
    display: flex;
    justify-content: space-between;
    margin-bottom: 7pt;
    padding-bottom: 3pt;
    border-bottom: 0.5pt solid ${colors.accent};
  }

  .closing { padding-top: 64pt; }
  .rating {
    margin: -10pt 0 16pt;
    font-size: 15pt;
    letter-spacing: 0.15em;
    text-align: center;
    color: ${colors.accentStrong};
  }
`;
