// Links that open directions in a maps app. 'system' is Apple Maps on iOS, and the app that handles
// `geo:` on Android. Neither link names a datum, so it is the one that the project's maps use.

import { convertToDatum } from '../mapDatum.js';

const COORDINATE_PRECISION = 6;

const URL_BUILDERS = {
  amap({ lat, lng, label, platform }) {
    const baseUrl = platform === 'ios' ? 'iosamap://path' : 'amapuri://route/plan/';
    // `dev=0` declares GCJ-02.
    return `${baseUrl}?sourceApplication=Footfall&dlat=${lat}&dlon=${lng}&dname=${label}&dev=0&t=0`;
  },
  baidu: ({ lat, lng, platform }) =>
    `baidumap://map/direction?destination=${lat},${lng}&coord_type=gcj02&src=${platform}.footfall.app`,
  system: ({ lat, lng, label, platform }) =>
    platform === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
};

export function listMapsApps(mapDatum) {
  return mapDatum === 'gcj02' ? ['amap', 'baidu', 'system'] : ['system'];
}

/** `point` is in WGS-84, `app` is one of `listMapsApps(mapDatum)`, and `platform` is `Platform.OS`. */
export function buildDirectionsUrl({ app, point, title, mapDatum, platform }) {
  const { lat, lng } = convertToDatum(point, mapDatum);
  return URL_BUILDERS[app]({
    lat: lat.toFixed(COORDINATE_PRECISION),
    lng: lng.toFixed(COORDINATE_PRECISION),
    // A parenthesis would end the label of a `geo:` link.
    label: encodeURIComponent(title.replace(/[()]/g, ' ').trim()),
    platform,
  });
}
