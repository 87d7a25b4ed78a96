// Shell, owner: map. Props: { navigation }
const SearchScreen = () => null;

export default SearchScreen;
