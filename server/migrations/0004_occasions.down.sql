DROP TABLE thread_messages, attendances, occasions;
DROP FUNCTION count_thread_message, count_attendance;
