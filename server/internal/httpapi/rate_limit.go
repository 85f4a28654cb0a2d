package httpapi

import (
	"net/http"
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"areesh/server/internal/ratelimit"
)

// A subscriber controls a whole IPv6 network of this prefix length.
const ipv6SubscriberPrefixLength = 64

// checkOperationRate applies the general limit, then the limit of a costly operation.
func (s *Server) checkOperationRate(c *gin.Context, operation operation) error {
	if err := s.checkRequestRate(c); err != nil {
		return err
	}
	limits := s.Config.RateLimits
	switch operation.OperationID {
	case "requestOtp":
		return s.countRequest(c, "codes", limits.AddressCodesPerHour, time.Hour)
	case "uploadMedia":
		return s.countRequest(c, "uploads", limits.UserUploadsPerHour, time.Hour)
	case "createTicket":
		return s.countRequest(c, "tickets", limits.UserTicketsPerHour, time.Hour)
	default:
		return nil
	}
}

func (s *Server) checkRequestRate(c *gin.Context) error {
	limits := s.Config.RateLimits
	switch {
	case getUserID(c) == uuid.Nil:
		return s.countRequest(c, "requests", limits.AddressRequestsPerMinute, time.Minute)
	case c.Request.Method == http.MethodGet:
		return s.countRequest(c, "reads", limits.UserReadsPerMinute, time.Minute)
	default:
		return s.countRequest(c, "writes", limits.UserWritesPerMinute, time.Minute)
	}
}

func (s *Server) countRequest(c *gin.Context, counterName string, maxCount int, period time.Duration) error {
	limit := ratelimit.Limit{Count: maxCount, Period: period}
	return s.Limiter.Allow(c.Request.Context(), counterName+":"+identifyCaller(c), limit)
}

// identifyCaller returns the user's id or, for an anonymous caller, the client address.
func identifyCaller(c *gin.Context) string {
	if userID := getUserID(c); userID != uuid.Nil {
		return userID.String()
	}
	clientIP := c.ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberPrefixLength).Masked().String()
	}
	return clientIP
}
