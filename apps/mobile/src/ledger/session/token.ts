import { jwtDecode } from 'jwt-decode';

const RENEWAL_AGE_RATIO = 0.25;

interface TokenClaims {
  sub: string;
  iat: number;
  exp: number;
}

export function getTokenUserId(token: string): string {
  return jwtDecode<TokenClaims>(token).sub;
}

/** Renewing early keeps a user signed in through weeks without opening the app. */
export function isTokenRenewalDue(token: string): boolean {
  const { iat, exp } = jwtDecode<TokenClaims>(token);
  return Date.now() / 1_000 > iat + (exp - iat) * RENEWAL_AGE_RATIO;
}
