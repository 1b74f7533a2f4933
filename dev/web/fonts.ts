import {Asset} from 'expo-asset';
import figureFont from '../../src/assets/fonts/BarlowCondensed-SemiBold.ttf';
import boldFont from '../../src/assets/fonts/Inter-Bold.ttf';
import regularFont from '../../src/assets/fonts/Inter-Regular.ttf';
import semiBoldFont from '../../src/assets/fonts/Inter-SemiBold.ttf';
import {fonts} from '../../src/styles/tokens';

const ASSET_BY_FAMILY = {
  [fonts.regular]: regularFont,
  [fonts.semiBold]: semiBoldFont,
  [fonts.bold]: boldFont,
  [fonts.figure]: figureFont,
};

export function registerFonts(): void {
  for (const [family, asset] of Object.entries(ASSET_BY_FAMILY)) {
    const source = `url("${Asset.fromModule(asset).uri}")`;
    document.fonts.add(new FontFace(family, source, {display: 'block'}));
  }
}
