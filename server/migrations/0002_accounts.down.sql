DROP TABLE images, reputation_events, banned_identities, apple_revocations, apple_nonces, otp_events,
    otp_codes, blocks, sessions, users, tribe_contact, tree_nodes;
