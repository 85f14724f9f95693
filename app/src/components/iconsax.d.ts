// The package's root would bundle every icon, and the files of single icons come without types.
declare module 'iconsax-react-nativejs/dist/esm/*' {
  import type { Icon } from 'iconsax-react-nativejs';

  const icon: Icon;
  export default icon;
}
