export { Crashed as ErrorBoundary } from '@/components/shell/Crashed';
export { Root as default } from '@/components/shell/Root';
