    // The id decides, so that the blocked user is denied whether or not the block exists.
    match /blocks/{blockId} {
      allow get: if isActiveOwner(blockId.split('_')[0]);
    }
