// Shell, owner: site.
const VideoPlayer = () => null;

export default VideoPlayer;
