package votes

// RecordsHandlers serves the records API's operations on votes.
type RecordsHandlers struct{ Service *Service }
