import clergy from './clergy.json';
import common from './common.json';
import liturgy from './liturgy.json';
import news from './news.json';
import parishEditor from './parishEditor.json';
import parishes from './parishes.json';
import prayer from './prayer.json';
import settings from './settings.json';

export const pl = { common, liturgy, parishes, prayer, news, settings, clergy, parishEditor };
