// print-passkey-files: prints what associates the passkey domain with the signed apps.

import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { APP_ID } from '../../domain/appIdentity.js';

function parseDomain(text) {
  const domain = text.trim().toLowerCase();
  if (!z.regexes.domain.test(domain)) {
    throw new InvalidArgumentError(
      'Expected a host name without https:// or a path, such as id.example.com.',
    );
  }
  return domain;
}

function parseAppleTeamId(text) {
  const teamId = text.trim().toUpperCase();
  if (!/^[A-Z0-9]{10}$/.test(teamId))
    throw new InvalidArgumentError('Expected 10 letters or digits.');
  return teamId;
}

/** Appends the 64 hexadecimal digits of `text`, which can be a line of keytool's output. */
function collectFingerprint(text, previousFingerprints = []) {
  const fingerprint = text.toUpperCase().replace(/SHA-?256|[\s:]/g, '');
  if (!/^[0-9A-F]{64}$/.test(fingerprint)) {
    throw new InvalidArgumentError('Expected a SHA-256 fingerprint: 32 hexadecimal bytes.');
  }
  return [...previousFingerprints, fingerprint];
}

function buildAssetLinks(fingerprints) {
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: fingerprints.map((digits) => digits.match(/../g).join(':')),
      },
    },
  ];
}

function getAndroidOrigin(fingerprint) {
  return `android:apk-key-hash:${Buffer.from(fingerprint, 'hex').toString('base64url')}`;
}

function printPasskeyFiles({ domain, appleTeamId, androidFingerprint: fingerprints }) {
  const files = {
    'apple-app-site-association': { webcredentials: { apps: [`${appleTeamId}.${APP_ID}`] } },
    'assetlinks.json': buildAssetLinks(fingerprints),
  };
  for (const [fileName, content] of Object.entries(files)) {
    console.log(`# https://${domain}/.well-known/${fileName}`);
    console.log(`${JSON.stringify(content, null, 2)}\n`);
  }
  const origins = [`https://${domain}`, ...fingerprints.map(getAndroidOrigin)];
  console.log(`# functions/.env\nPASSKEY_RP_ID=${domain}\nPASSKEY_ORIGINS=${origins.join(',')}`);
}

export const printPasskeyFilesCommand = new Command('print-passkey-files')
  .description('print the two domain association files and the passkey parameters')
  .requiredOption('--domain <host>', 'the domain that will serve the files', parseDomain)
  .requiredOption('--apple-team-id <id>', 'the Apple Developer team ID', parseAppleTeamId)
  .requiredOption(
    '--android-fingerprint <sha256...>',
    'SHA-256 fingerprint of each Android signing certificate',
    collectFingerprint,
  )
  .action(printPasskeyFiles);
