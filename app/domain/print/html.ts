import {fitText} from './fitText';
import type {Size} from './paper';

const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => HTML_ENTITIES[character]);
}

/** Renders `text` escaped, in its own writing direction, and sized to fit `box`. */
export function renderText(
  className: string,
  text: string,
  box: Size,
  maxFontSize: number,
): string {
  const fitted = fitText(text.trim(), box, maxFontSize);
  return `<p class="${className}" dir="auto" style="font-size:${fitted.fontSize}pt">${escapeHtml(fitted.text)}</p>`;
}

export function renderPicture(dataUri: string, style = ''): string {
  return `<div class="picture" style="${style}"><img alt="" src="${escapeHtml(dataUri)}"></div>`;
}
