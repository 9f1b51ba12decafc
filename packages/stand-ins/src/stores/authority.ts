import 'reflect-metadata';
import { createHash, webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

/** A certificate chain shaped like the App Store's, under a root that exists only in memory. */
export interface Authority {
  rootSha256: string;
  /** Leaf, intermediate and root, as in a JWS header. */
  x5c: string[];
  sign(payload: object, x5c?: string[]): Promise<string>;
}

interface Flaws {
  leafExpiresAt?: number;
  hasLeafMarker?: boolean;
  hasIntermediateMarker?: boolean;
  isIntermediateCa?: boolean;
}

interface Issued {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

function marker(id: string, isPresent: boolean): Extension[] {
  return isPresent ? [new Extension(id, false, DER_NULL)] : [];
}

async function issue(
  name: string,
  extensions: Extension[],
  issuer?: Issued,
  expiresAt = Date.UTC(2100, 0)
): Promise<Issued> {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const subject = `CN=Stand-in App Store ${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(Date.UTC(2020, 0)),
    notAfter: new Date(expiresAt),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    extensions,
  });
  return { certificate, privateKey: keys.privateKey };
}

export async function mintAuthority({
  leafExpiresAt,
  hasLeafMarker = true,
  hasIntermediateMarker = true,
  isIntermediateCa = true,
}: Flaws = {}): Promise<Authority> {
  const root = await issue('root', [new BasicConstraintsExtension(true)]);
  const intermediateExtensions = [
    new BasicConstraintsExtension(isIntermediateCa),
    ...marker('1.2.840.113635.100.6.2.1', hasIntermediateMarker),
  ];
  const intermediate = await issue('intermediate', intermediateExtensions, root);
  const leafExtensions = marker('1.2.840.113635.100.6.11.1', hasLeafMarker);
  const leaf = await issue('leaf', leafExtensions, intermediate, leafExpiresAt);
  const chain = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootSha256: createHash('sha256').update(Buffer.from(root.certificate.rawData)).digest('hex'),
    x5c: chain,
    sign: (payload, x5c = chain) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
