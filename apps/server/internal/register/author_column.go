package register

// BuildAuthorColumn returns an "author" column, a recordsapi.Author as JSON, for a table that has
// user_id and association_id. It names a register entry only of that association.
func BuildAuthorColumn(table string) string {
	return `(
		SELECT json_build_object(
			'email', users.email, 'emailConfirmed', users.email_confirmed,
			'memberExternalId', members.external_id, 'fullName', members.full_name)
		FROM users
		LEFT JOIN members ON members.user_id = users.id AND members.association_id = ` + table + `.association_id
		WHERE users.id = ` + table + `.user_id) AS author`
}
