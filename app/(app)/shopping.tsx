export { ShoppingScreen as default } from '../../src/components/shopping/ShoppingScreen';
