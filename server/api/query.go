package api

import (
	"net/url"

	"github.com/gin-gonic/gin"
)

const queryKey = "query"

// GetQuery parses the query string once per request. The generator's code parses it once per
// parameter, which is a tenth of the time of a search, so `go generate` rewrites it to call GetQuery.
func GetQuery(c *gin.Context) url.Values {
	if query, isParsed := c.Get(queryKey); isParsed {
		return query.(url.Values)
	}
	query := c.Request.URL.Query()
	c.Set(queryKey, query)
	return query
}
