export const ABOUT_LINKS = [
  { href: '/about/rules', label: 'Community rules' },
  { href: '/about/privacy', label: 'Privacy' },
  { href: '/about/contact', label: 'Contact' },
];
