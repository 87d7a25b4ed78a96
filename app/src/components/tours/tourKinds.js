/** The kinds of media that open full screen. Plain pictures belong to the hero carousel. */
export const TOUR_KINDS = {
  tour_panorama: { group: "Virtual tours", label: "360° view", icon: "scan-outline" },
  tour_web: { group: "Virtual tours", label: "Interactive tour", icon: "cube-outline" },
  video: { group: "Videos", label: "Video", icon: "play" },
};

export const toursOf = (media) => media.filter(({ kind }) => kind in TOUR_KINDS);
