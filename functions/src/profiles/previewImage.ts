import {Router} from 'express';
import {colors} from '../../../domain/colors';

/** The link preview's image for a profile without a photo. */
export const PREVIEW_IMAGE_PATH = '/preview.png';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="-16 -16 80 80">
<rect x="-16" y="-16" width="80" height="80" fill="${colors.canvas}"/>
<path d="M1.5 6h11l15 36h-11z" fill="${colors.ink}"/>
<g fill="${colors.accent}"><circle cx="29.8" cy="34.2" r="2.8"/><circle cx="33.6" cy="25.4" r="4.2"/><circle cx="39.3" cy="12.7" r="7.2"/></g>
</svg>`;

export function createPreviewImageRouter(): Router {
  let png: Buffer | undefined;
  return Router().get(PREVIEW_IMAGE_PATH, async (_request, response) => {
    const {default: sharp} = await import('sharp');
    png ??= await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
    response
      .set('Cache-Control', 'public, max-age=86400')
      .type('png')
      .send(png);
  });
}
