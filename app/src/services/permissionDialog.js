// Android's permission dialog is an activity of its own, so the app is reported as in the
// background although it is still on show.

let openDialogs = 0;

export const isPermissionDialogOpen = () => openDialogs > 0;

/** Goes around every request for a permission. */
export const withPermissionDialog = async (request) => {
  openDialogs += 1;
  try {
    return await request();
  } finally {
    openDialogs -= 1;
  }
};
