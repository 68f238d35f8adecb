export const privacy = {
  formerName: 'Deleted business {{number}}',
  formerUser: 'A deleted account',
  refusals: {
    deletion_blocked: 'Your data cannot be deleted while orders are active or money is unsettled.',
    deletion_of_staff: 'An administrator must remove you from the staff first.',
  },
  notices: {
    deletion_requested:
      'Your data will be deleted on {{on, fullDay}}. Until then you can undo it in Profile.',
    deletion_held:
      'Your data is not deleted yet, because money is unsettled. Profile shows what is in the way.',
    deletion_undone: 'Your data will not be deleted. You can trade again.',
  },
  events: {
    deletion_requested: 'Deletion requested',
    deletion_undone: 'Deletion undone',
    data_deleted: 'Personal data deleted',
    archive_opened: 'Archived paper opened',
  },
};
