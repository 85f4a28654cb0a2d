// Package api holds the OpenAPI contract and the server code generated from it.
package api

import (
	_ "embed"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml
//go:generate gofmt -w -r "c.Request.URL.Query() -> GetQuery(c)" api.gen.go

// BasePath starts the path of every operation.
const BasePath = "/v1"

//go:embed openapi.yaml
var contract []byte

// LoadContract returns the parsed contract, which callers must not modify.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(contract)
})
