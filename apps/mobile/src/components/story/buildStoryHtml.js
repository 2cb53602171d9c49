import { MAX_CHAPTER_RATING } from '@daystone/domain/chapters';
import { escape } from 'es-toolkit';
import { palettes } from '../../styles/colors';
import { STORY_STYLE_SHEET } from './storyStyleSheet';

const LOGO = `<svg viewBox="0 0 120 120" fill="currentColor" aria-hidden="true">
  <circle cx="61" cy="25" r="15" fill="${palettes.light.accent}"/>
  <rect x="38" y="45" width="45" height="18" rx="9" transform="rotate(-5 60 54)"/>
  <rect x="27" y="67" width="66" height="20" rx="10" opacity=".8" transform="rotate(3 60 77)"/>
  <rect x="14" y="91" width="92" height="22" rx="11" opacity=".6"/>
</svg>`;

/** An HTML parser would turn a literal carriage return into a line feed. */
function escapeText(text) {
  return escape(text).replaceAll('\r', '&#13;');
}

function renderStat({ value, label }) {
  return `<div><b>${escapeText(value)}</b><p class="caption">${escapeText(label)}</p></div>`;
}

function renderCover({ title, intention, dateRange, stats }) {
  return `<section class="cover">
    ${LOGO}
    <p class="label">${escapeText(title)}</p>
    <h1 class="writing">${escapeText(intention)}</h1>
    <p class="caption">${escapeText(dateRange)}</p>
    <div class="stats">${stats.map(renderStat).join('')}</div>
  </section>`;
}

function renderIdentitySection({ label, text }) {
  return `<dt class="label">${escapeText(label)}</dt><dd class="writing">${escapeText(text)}</dd>`;
}

function renderIdentity({ title, sections }) {
  if (sections.length === 0) return '';
  return `<section>
    <h2>${escapeText(title)}</h2>
    <dl>${sections.map(renderIdentitySection).join('')}</dl>
  </section>`;
}

function renderDay({ label, dateText, prompt, body }) {
  return `<article>
    <header>
      <span class="label">${escapeText(label)}</span>
      <span class="caption">${escapeText(dateText)}</span>
    </header>
    ${prompt ? `<h3>${escapeText(prompt)}</h3>` : ''}
    <p class="writing">${escapeText(body)}</p>
  </article>`;
}

function renderDays(days) {
  return days.length === 0 ? '' : `<section>${days.map(renderDay).join('')}</section>`;
}

function renderClosing({ title, reflection, rating }) {
  return `<section class="closing">
    <h2>${escapeText(title)}</h2>
    <p class="rating">${'★'.repeat(rating).padEnd(MAX_CHAPTER_RATING, '☆')}</p>
    <p class="writing">${escapeText(reflection)}</p>
  </section>`;
}

/** Returns a self-contained document for a result of buildChapterStory. */
export function buildStoryHtml(story) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${escapeText(`${story.title}: ${story.intention}`)}</title>
    <style>${STORY_STYLE_SHEET}</style>
  </head>
  <body>
    ${renderCover(story)}
    ${renderIdentity(story.identity)}
    ${renderDays(story.days)}
    ${story.closing ? renderClosing(story.closing) : ''}
  </body>
</html>`;
}
