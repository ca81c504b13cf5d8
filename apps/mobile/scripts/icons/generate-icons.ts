import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { NOTIFICATION_ICON_XML, SVG_BY_IMAGE_NAME } from './artwork';

const IMAGE_WIDTH_PX = 1024;
const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const NOTIFICATION_ICON_PATH = 'modules/alarm-clock/android/src/main/res/drawable/ic_alarm_notification.xml';

for (const [imageName, svg] of Object.entries(SVG_BY_IMAGE_NAME)) {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: IMAGE_WIDTH_PX } }).render();
  writeFileSync(path.join(PROJECT_DIRECTORY, 'assets', `${imageName}.png`), image.asPng());
}
writeFileSync(path.join(PROJECT_DIRECTORY, NOTIFICATION_ICON_PATH), NOTIFICATION_ICON_XML);
