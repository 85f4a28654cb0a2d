package httpapi

import (
	"cmp"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"areesh/server/api"
)

// accessLevel is the kind of token that an operation requires.
type accessLevel int

// The zero value requires a session, so that a mistake refuses access.
const (
	accessUser accessLevel = iota
	accessOptionalUser
	accessStaff
	accessPublic
)

// operation is a contract operation with the facts that admission needs.
type operation struct {
	*openapi3.Operation

	accessLevel accessLevel
	isUpload    bool
}

// loadOperations indexes the contract by method and Gin route: "GET /v1/bookings/:id".
func loadOperations() (map[string]operation, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			body := declared.RequestBody
			operations[method+" "+api.BasePath+toGinPath.Replace(path)] = operation{
				Operation:   declared,
				accessLevel: getAccessLevel(*cmp.Or(declared.Security, &contract.Security)),
				isUpload:    body != nil && body.Value.Content.Get("multipart/form-data") != nil,
			}
		}
	}
	return operations, nil
}

func getAccessLevel(requirements openapi3.SecurityRequirements) accessLevel {
	if len(requirements) == 0 {
		return accessPublic
	}
	for _, requirement := range requirements {
		if _, isStaff := requirement["staffToken"]; isStaff {
			return accessStaff
		}
		if len(requirement) == 0 {
			return accessOptionalUser
		}
	}
	return accessUser
}
