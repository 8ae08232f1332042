DROP TABLE contest_votes, room_members, seat_requests, room_seats, voice_rooms;
