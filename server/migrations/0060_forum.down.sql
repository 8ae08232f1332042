DROP TABLE reply_upvotes, topic_upvotes, topic_score_changes, riddle_guesses, poll_votes, poll_options, replies, topics;
