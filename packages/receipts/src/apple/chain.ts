import type { X509Certificate } from 'node:crypto';
import { MINUTE_MS } from '@aside/contract';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { InvalidReceipt } from '../types';

/** Apple Root CA - G3, valid to 2039. The certificates under it are replaced every few years. */
export const APPLE_ROOT_SHA256 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

// Apple's root also vouches for developers' own certificates. Only the App Store's carry these.
const LEAF_MARKER = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARKER = '1.2.840.113635.100.6.2.1';

export const CLOCK_SKEW_MS = MINUTE_MS;

export type Chain = [leaf: X509Certificate, intermediate: X509Certificate, root: X509Certificate];

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

/** node:crypto cannot list a certificate's extensions. */
function hasMarker(certificate: X509Certificate, marker: string): boolean {
  const { extensions } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions?.some(extension => extension.extnID === marker) ?? false;
}

function isValidAt({ validFrom, validTo }: X509Certificate, time: number): boolean {
  return (
    Date.parse(validFrom) - CLOCK_SKEW_MS <= time && time <= Date.parse(validTo) + CLOCK_SKEW_MS
  );
}

/** Dates are judged at `signedAt`, as a phone keeps a receipt for longer than a leaf lasts. */
export function verifyChain(chain: Chain, rootSha256: string, signedAt: number): void {
  const [leaf, intermediate, root] = chain;
  const isPinned = root.fingerprint256.replaceAll(':', '').toLowerCase() === rootSha256;
  const isLinked =
    isIssuedBy(intermediate, root) && intermediate.ca && isIssuedBy(leaf, intermediate);
  if (!isPinned || !isLinked) {
    throw new InvalidReceipt("Its certificates do not lead to Apple's root.");
  }
  if (!hasMarker(leaf, LEAF_MARKER) || !hasMarker(intermediate, INTERMEDIATE_MARKER)) {
    throw new InvalidReceipt("Its certificates are not the App Store's.");
  }
  if (!chain.every(certificate => isValidAt(certificate, signedAt))) {
    throw new InvalidReceipt('Its certificates were not valid when it was signed.');
  }
}
