import { InputError, MAX_LOGO_LENGTH } from '@focus/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The longer side in pixels, tried in turn. A drawn logo fits at the first, and a photo further on. */
const SIZES = [800, 500, 300, 180];

/** The system's picker hands over one picture, and needs no permission. */
export async function pickLogo(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  const picture = assets?.[0];
  if (!picture) return null;

  for (const size of SIZES) {
    const logo = await shrink(picture.uri, size);
    if (logo.length <= MAX_LOGO_LENGTH) return logo;
  }
  throw new InputError('That picture is too detailed for a logo. Choose a simpler one.');
}

/** Always a PNG, since a JPEG would lose a transparent background. */
async function shrink(uri: string, size: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: size, maxHeight: size });
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });

  context.release();
  image.release();
  return `data:image/png;base64,${base64}`;
}
