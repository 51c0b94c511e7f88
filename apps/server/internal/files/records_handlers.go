package files

// RecordsHandlers serves the records API's operations on files.
type RecordsHandlers struct{ Service *Service }
