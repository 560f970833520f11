export interface Guide {
  title: string;
  summary: string;
  /** The label of the button that puts the guide to use. */
  actionLabel: string;
  /** Markdown with "##" and "###" headings, bold text, lists and quotes only. */
  body: string;
}

const WORDS_PER_MINUTE = 180;

export function calculateReadingMinutes({ body }: Guide): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}
