package applications

// RecordsHandlers serves the records API's operations on applications.
type RecordsHandlers struct{ Service *Service }
