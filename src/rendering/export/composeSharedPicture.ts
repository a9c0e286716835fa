import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { colors } from '../../theme/theme';
import { getImageSize, renderOffscreen } from '../scene';
import type { Fonts } from '../text/loadFonts';
import { drawText, measureText, type TextStyle } from '../text/paragraph';

/** The font size, as a fraction of a picture's long edge. */
const FONT_SIZE_FRACTION = 0.022;

export interface SharedPanel {
  image: SkImage;
  /** Such as "Before". */
  label?: string;
}

interface SharedPictureInput {
  /** Pictures of one size. */
  panels: readonly SharedPanel[];
  businessName: string;
  fonts: Fonts;
}

interface Caption {
  text: string;
  font: TextStyle['font'];
  fontSize: number;
  top: number;
  panelWidth: number;
}

/** Draws one line of text, two font sizes high, on a dark background at the left of a panel. */
function drawCaption(
  canvas: SkCanvas,
  fonts: Fonts,
  { text, font, fontSize, top, panelWidth }: Caption,
): void {
  const margin = fontSize;
  const padding = 0.8 * fontSize;
  const box = {
    text,
    width: panelWidth - 2 * (margin + padding),
    style: {
      font,
      fontSize,
      lineHeight: 2 * fontSize,
      color: colors.textInverse,
      maxLines: 1,
    },
  };
  const background = Skia.XYWHRect(
    margin,
    top,
    measureText(fonts, box).width + 2 * padding,
    2 * fontSize,
  );
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colors.overlayDark));
  canvas.drawRRect(Skia.RRectXY(background, fontSize / 2, fontSize / 2), paint);
  paint.dispose();
  drawText(canvas, fonts, { ...box, x: margin + padding, y: top });
}

/**
 * Joins the panels at their full resolution, landscape ones in a column and portrait ones in a
 * row, with the business name on the last. The caller disposes the result.
 */
export function composeSharedPicture({
  panels,
  businessName,
  fonts,
}: SharedPictureInput): SkImage {
  const { width, height } = getImageSize(panels[0].image);
  const step = width >= height ? { x: 0, y: height } : { x: width, y: 0 };
  const size = {
    width: width + step.x * (panels.length - 1),
    height: height + step.y * (panels.length - 1),
  };
  const fontSize = Math.max(width, height) * FONT_SIZE_FRACTION;

  return renderOffscreen(size, canvas => {
    panels.forEach(({ image, label }, index) => {
      if (index > 0) {
        canvas.translate(step.x, step.y);
      }
      canvas.drawImage(image, 0, 0);
      if (label) {
        drawCaption(canvas, fonts, {
          text: label,
          font: 'medium',
          fontSize,
          top: fontSize,
          panelWidth: width,
        });
      }
    });
    if (businessName) {
      drawCaption(canvas, fonts, {
        text: businessName,
        font: 'title',
        fontSize,
        top: height - 3 * fontSize,
        panelWidth: width,
      });
    }
  });
}
