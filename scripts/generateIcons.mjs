// Writes every app icon and launch image from src/assets/appIcon.svg.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { resolvePath } from './project.mjs';

const SOURCE_PATH = resolvePath('src/assets/appIcon.svg');
const IOS_ASSET_DIRECTORY = resolvePath('ios/Yardmark/Images.xcassets');
const ANDROID_RESOURCE_DIRECTORY = resolvePath('android/app/src/main/res');
const PLAY_STORE_ICON_PATH = resolvePath(
  'android/app/src/main/ic_launcher-playstore.png',
);

const IOS_ICONS = [
  { idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', sizes: [20, 29, 40, 76], scales: [1, 2] },
  { idiom: 'ipad', sizes: [83.5], scales: [2] },
  { idiom: 'ios-marketing', sizes: [1024], scales: [1] },
];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const PLAY_STORE_ICON_PIXELS = 512;
const CORNER_RADIUS_RATIO = 0.225;

// Sizes in points. The adaptive artwork fits the layer's 66-point safe circle.
const LAUNCH_ICON_SIZE = 120;
const LEGACY_ICON_SIZE = 48;
const ADAPTIVE_LAYER_SIZE = 108;
const ADAPTIVE_ARTWORK_SIZE = 64;

// Green channel of the outline and of the fill in the source.
const OUTLINE_GREEN = 0x5f;
const FILL_GREEN = 0xe6;

const renderArtwork = pixels => sharp(SOURCE_PATH).resize(pixels);

const createCanvas = (pixels, options) =>
  sharp({ create: { width: pixels, height: pixels, ...options } });

// The App Store rejects an icon with an alpha channel.
const renderSquareIcon = pixels =>
  renderArtwork(pixels).flatten({ background: 'white' }).png().toBuffer();

const renderRoundedIcon = async pixels => {
  const mask = `<svg width="${pixels}" height="${pixels}">
    <rect width="100%" height="100%" rx="${pixels * CORNER_RADIUS_RATIO}" />
  </svg>`;
  return sharp(await renderSquareIcon(pixels))
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .png()
    .toBuffer();
};

const renderForegroundLayer = async scale => {
  const artwork = await renderArtwork(ADAPTIVE_ARTWORK_SIZE * scale).toBuffer();
  return createCanvas(ADAPTIVE_LAYER_SIZE * scale, {
    channels: 4,
    background: 'transparent',
  })
    .composite([{ input: artwork }])
    .png()
    .toBuffer();
};

// A themed icon uses only alpha: the outline is opaque and the fills are clear.
const renderMonochromeLayer = async scale => {
  const greenChannel = await sharp(await renderForegroundLayer(scale))
    .flatten({ background: 'white' })
    .extractChannel('green')
    .toBuffer();
  const slope = 255 / (OUTLINE_GREEN - FILL_GREEN);
  const alphaChannel = await sharp(greenChannel)
    .linear(slope, -slope * FILL_GREEN)
    .toColourspace('b-w')
    .toBuffer();
  return createCanvas(ADAPTIVE_LAYER_SIZE * scale, {
    channels: 3,
    background: 'black',
  })
    .joinChannel(alphaChannel)
    .png()
    .toBuffer();
};

const saveFile = async (filePath, content) => {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
};

const saveAssetContents = (directory, images) => {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  return saveFile(
    path.join(directory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
};

const generateIosAppIcons = async () => {
  const directory = path.join(IOS_ASSET_DIRECTORY, 'AppIcon.appiconset');
  const variants = IOS_ICONS.flatMap(({ idiom, sizes, scales }) =>
    sizes.flatMap(size => scales.map(scale => ({ idiom, size, scale }))),
  );
  const images = [];
  for (const { idiom, size, scale } of variants) {
    const filename = `icon-${size * scale}.png`;
    await saveFile(
      path.join(directory, filename),
      await renderSquareIcon(size * scale),
    );
    images.push({
      filename,
      idiom,
      scale: `${scale}x`,
      size: `${size}x${size}`,
    });
  }
  await saveAssetContents(directory, images);
};

const generateIosLaunchIcons = async () => {
  const directory = path.join(IOS_ASSET_DIRECTORY, 'LaunchIcon.imageset');
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `launch-icon-${scale}x.png`;
    await saveFile(
      path.join(directory, filename),
      await renderRoundedIcon(LAUNCH_ICON_SIZE * scale),
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await saveAssetContents(directory, images);
};

const generateAndroidIcons = async () => {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const saveResource = (type, name, content) =>
      saveFile(
        path.join(ANDROID_RESOURCE_DIRECTORY, `${type}-${density}/${name}.png`),
        content,
      );

    await saveResource(
      'mipmap',
      'ic_launcher',
      await renderRoundedIcon(LEGACY_ICON_SIZE * scale),
    );
    await saveResource(
      'mipmap',
      'ic_launcher_foreground',
      await renderForegroundLayer(scale),
    );
    await saveResource(
      'mipmap',
      'ic_launcher_monochrome',
      await renderMonochromeLayer(scale),
    );
    await saveResource(
      'drawable',
      'launch_icon',
      await renderRoundedIcon(LAUNCH_ICON_SIZE * scale),
    );
  }
  await saveFile(
    PLAY_STORE_ICON_PATH,
    await renderSquareIcon(PLAY_STORE_ICON_PIXELS),
  );
};

await generateIosAppIcons();
await generateIosLaunchIcons();
await generateAndroidIcons();
