// Shell, owner: data. Props: { plot, isFlat } (a RoundButton)
const HeartButton = () => null;

export default HeartButton;
