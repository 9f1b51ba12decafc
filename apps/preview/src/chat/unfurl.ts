interface LinkPreview {
  title: string;
  description: string;
  imageUrl: string;
}

/** Reads a page's Open Graph tags, as the sender's chat app does. */
export async function unfurl(url: string): Promise<LinkPreview> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The link answered with ${response.status}.`);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const tag = (name: string): string =>
    page.querySelector<HTMLMetaElement>(`meta[property="og:${name}"]`)?.content ?? '';
  return { title: tag('title'), description: tag('description'), imageUrl: tag('image') };
}
