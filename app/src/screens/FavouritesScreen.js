// Shell, owner: data. Props: { navigation }
const FavouritesScreen = () => null;

export default FavouritesScreen;
