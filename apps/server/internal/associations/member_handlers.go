package associations

// MemberHandlers serves the member API's operations on associations.
type MemberHandlers struct{ Service *Service }
