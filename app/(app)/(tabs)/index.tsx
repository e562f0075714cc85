export { CookbookScreen as default } from '../../../src/components/cookbook/CookbookScreen';
