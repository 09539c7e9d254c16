export { SearchScreen as default } from '../../../../features/boards/search-screen';
