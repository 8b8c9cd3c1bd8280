import type { Personal } from '../../../domain/resume/resumeSchema';
import type { JsonObject } from '../jsonValues';
import { buildJsonObject } from './buildJsonObject';

const NETWORK_BY_HOST = new Map([
  ['behance.net', 'Behance'],
  ['dribbble.com', 'Dribbble'],
  ['github.com', 'GitHub'],
  ['gitlab.com', 'GitLab'],
  ['linkedin.com', 'LinkedIn'],
  ['xing.com', 'Xing'],
]);

export function buildBasics(personal: Personal): JsonObject {
  return buildJsonObject(
    {
      name: personal.fullName,
      label: personal.headline,
      email: personal.email,
      phone: personal.phone,
      url: personal.website,
      summary: personal.objective,
      location: buildJsonObject({ address: personal.address, city: personal.city }),
      profiles: personal.links.map(buildProfile),
    },
    { dateOfBirth: personal.dateOfBirth, nationality: personal.nationality },
  );
}

/** JSON Resume themes label a profile with its `network` and `username`, so both are derived from `url`. */
function buildProfile(url: string): JsonObject {
  const [, host = '', path = ''] = /^https?:\/\/(?:www\.)?([^/?#]+)([^?#]*)/.exec(url) ?? [];
  const network = NETWORK_BY_HOST.get(host.toLowerCase());
  const username = network && path.split('/').filter(Boolean).pop();
  return buildJsonObject({ network: network ?? host, username, url });
}
