package messages

// RecordsHandlers serves the records API's operations on messages.
type RecordsHandlers struct{ Service *Service }
