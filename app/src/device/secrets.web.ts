// A browser has no keychain. The Content Security Policy keeps other scripts from this storage.
export { storage as secrets } from './storage';
