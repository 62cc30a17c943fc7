import * as z from 'zod';

const WEB_LINK_PATTERN = /^https?:\/\/[^\s/\\]\S*$/;
const MEDIA_PATH_PATTERN = /\.(mp4|m4v|mov|webm|m3u8)$/i;

export function isWebLink(text: string): boolean {
  return WEB_LINK_PATTERN.test(text) && z.url().safeParse(text).success;
}

/** Whether `url` names a video file or stream. Any other link is taken to be a web page. */
export function isMediaLink(url: string): boolean {
  return isWebLink(url) && MEDIA_PATH_PATTERN.test(new URL(url).pathname);
}
