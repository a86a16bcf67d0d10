import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** The account gate shows Sign-in at any address. Whoever gets past it here is signed in. */
export default function SignedIn(): ReactNode {
  return <Redirect href="/" />;
}
