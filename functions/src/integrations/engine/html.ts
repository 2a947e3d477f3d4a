import {escape} from 'es-toolkit';
import {convert} from 'html-to-text';

export function convertHtmlToText(html: string): string {
  return convert(html, {
    wordwrap: false,
    selectors: [
      {selector: 'a', options: {ignoreHref: true}},
      {selector: 'img', format: 'skip'},
    ],
  });
}

export function convertTextToHtml(text: string): string {
  return escape(text).replaceAll('\n', '<br>');
}
