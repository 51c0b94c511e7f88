package validation

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"kalitka/server/internal/apperror"
	"kalitka/server/internal/emailaddress"

	"github.com/go-playground/validator/v10"
)

// MaxPasswordBytes is the longest input that bcrypt hashes.
const MaxPasswordBytes = 72

// rules maps each `validate` tag in the OpenAPI files to its check. Its message is "field_<tag>".
var rules = map[string]func(text string) bool{
	"email_address": func(text string) bool {
		_, err := emailaddress.Normalize(text)
		return err == nil
	},
	"password_bytes": func(text string) bool { return len(text) <= MaxPasswordBytes },
}

var (
	ruleValidator = mustCreateValidator()
	pathReplacer  = strings.NewReplacer("[", "/", "]", "", ".", "/")
)

func mustCreateValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.RegisterTagNameFunc(getJSONName)
	for tag, isValid := range rules {
		err := instance.RegisterValidation(tag, func(field validator.FieldLevel) bool { return isValid(field.Field().String()) })
		if err != nil {
			panic(fmt.Errorf("register validation tag %s: %w", tag, err))
		}
	}
	return instance
}

func getJSONName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

// CheckRules runs the `validate` tags of a generated request object.
func CheckRules(request any) error {
	err := ruleValidator.Struct(request)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	var violations apperror.Violations
	for _, fieldError := range fieldErrors {
		_, path, _ := strings.Cut(fieldError.Namespace(), ".Body.")
		violations.Add(pathReplacer.Replace(path), "field_"+fieldError.Tag(), nil)
	}
	return violations.Err()
}
