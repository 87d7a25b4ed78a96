// Shell, owner: site. Props: { plot } (a RoundButton in Plot's top bar)
const CompareButton = () => null;

export default CompareButton;
